import { ShopForm } from '@/components/shops/shop-form';

export default function NewShopScreen() {
  return <ShopForm />;
}
