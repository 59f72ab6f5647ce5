export const tolls = {
  label: 'Tolls and parking that you paid',
  hint: 'Up to %{amount}. Leave it empty if there were none.',
  tooHigh: 'On this trip you can add up to %{amount}.',
  add: 'Add tolls and parking',
  addToBill: 'Add to the bill',
  tooLate: 'It is too late to add tolls to this trip.',
  included: 'Includes %{amount} for tolls and parking',
  payBy: {
    wallet: 'Pay %{amount} from wallet',
    card: 'Pay %{amount} by card',
  },
};
