export const roadside = {
  walk: 'Walk %{distance} to meet your taxi',
  show: 'Show',
  title: 'Where to meet your taxi',
  why: 'The nearest place where a car can stop is %{distance} from %{place}.',
  map: 'Map of the walk to your taxi',
  directions: 'Get walking directions',
  tolls: 'This route has tolls. The driver pays them and adds them to your bill.',
  anyTolls: 'Any tolls or parking that the driver pays are added to your bill.',
  farFromPickup: {
    title: 'You’re not at the pickup yet',
    body: 'We will tell %{name} and start the waiting time only when your car gets there.',
    confirm: 'Continue to the PIN',
  },
};
