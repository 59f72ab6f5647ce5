export { PaymentChoiceField } from './payment-choice-field';
export { PaymentPanel } from './payment-panel';
export { usePaymentChoice, type PaymentPicker } from './use-payment-choice';
