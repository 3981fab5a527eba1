import { Platform } from 'react-native';
import { openExternalApp } from '../location/links';

function toDialString(phone: string): string {
  return phone.replace(/[ -]/g, '');
}

export function callPhone(phone: string): void {
  openExternalApp(`tel:${toDialString(phone)}`);
}

/** Without `phone`, the messaging app asks for the recipient. */
export function composeSms(phone: string | null, text: string): void {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  openExternalApp(`sms:${toDialString(phone ?? '')}${separator}body=${encodeURIComponent(text)}`);
}
