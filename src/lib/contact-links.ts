import { normalizeDigits } from './decimal';
import type { Shop } from './model';
import { joinParts } from './text';

/** Dials the first number in `phone`, so that an extension or a second number cannot join its digits. */
export function createPhoneUrl(phone: string): string | null {
  const [firstNumber] = /\+?\(?\+?\d[\d\s().-]*/.exec(normalizeDigits(phone)) ?? [];
  return firstNumber === undefined ? null : `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function formatAddress(shop: Pick<Shop, 'addressLine1' | 'addressLine2' | 'city'>): string {
  return joinParts([shop.addressLine1, shop.addressLine2, shop.city], ', ');
}

export function createMapUrl(address: string, platform: string): string {
  const baseUrl = platform === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
  return `${baseUrl}?q=${encodeURIComponent(address)}`;
}
