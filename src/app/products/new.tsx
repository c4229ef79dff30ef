import { ProductForm } from '@/components/products/product-form';

export default function NewProductScreen() {
  return <ProductForm />;
}
