export const ANY_UPI_APP = 'upi://pay';

/** iOS has no chooser for `upi://`, so each app is opened by an address of its own. */
export const IOS_UPI_APPS = [
  { name: 'Google Pay', address: 'tez://upi/pay' },
  { name: 'PhonePe', address: 'phonepe://pay' },
  { name: 'Paytm', address: 'paytmmp://pay' },
  { name: 'BHIM', address: 'bhim://pay' },
];

export interface UpiRequest {
  upiId: string;
  name: string;
  amountPaise: number;
  /** The payee sees this in their bank statement. */
  note?: string;
}

/** Built by hand, because some apps misread the `%40` and `+` that URLSearchParams writes. */
export function buildUpiLink(
  { upiId, name, amountPaise, note = 'Humraah' }: UpiRequest,
  app = ANY_UPI_APP,
): string {
  const address = upiId.split('@').map(encodeURIComponent).join('@');
  const rupees = (amountPaise / 100).toFixed(2);
  return `${app}?pa=${address}&pn=${encodeURIComponent(name)}&am=${rupees}&cu=INR&tn=${encodeURIComponent(note)}`;
}
