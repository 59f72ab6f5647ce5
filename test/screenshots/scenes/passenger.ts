import { choosePlace } from '../../browser/harness/hosting';
import { tomorrowAt } from '../../browser/harness/server';
import { hebbal, indiranagar, koramangala, mysuru, northOf, whitefield } from '../../places';
import { aRideOffer, bookSeats, type RideOverrides } from '../../steps/carpool';
import { aPassenger, aRide, commute } from '../carpoolers';
import { aNewPerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'finding and booking seats'(openPhone) {
    const rides = [
      await aRide({
        departAt: await tomorrowAt(6, 30),
        note: 'One tea stop at Maddur. There is room for a small bag each.',
      }),
      await aRide(
        {
          departAt: await tomorrowAt(7),
          stops: [indiranagar, northOf(koramangala, 900), mysuru],
          pricePerSeatPaise: 28_000,
          instantBook: false,
        },
        'Lakshmi Venkataraghavan',
      ),
      await aRide({ departAt: await tomorrowAt(17, 45), verifiedOnly: true }, 'Imran Sheikh'),
    ];
    const phone = await openPhone({ signedInAs: await aPassenger() });
    const { t, tap, see, shot, scrollTo } = phone;
    await tap(t('shell.tabs.Carpool'));
    await shot('search-first-time');

    await tap(t('common.increase', { label: t('carpool.seats') }));
    await choosePlace(phone, t('carpool.search.to'), 'Mysuru');
    await tap(t('format.tomorrow'));
    await see('Lakshmi Venkataraghavan');
    await shot('search-results');

    await tap(/Ravi Kumar/);
    await shot('ride');
    await scrollTo(t('carpool.ride.freeCancellation'));
    await shot('ride-terms');

    await tap(t('carpool.ride.book', { count: 2, total: '₹600' }));
    await see(t('carpool.booking.confirmed', { count: 2 }));
    await shot('booking-confirmed');
    await scrollTo(t('carpool.cancel.confirmed.open'));
    await shot('booking-confirmed-end');

    await tap(t('carpool.cancel.confirmed.open'));
    await shot('booking-cancel');
    await tap(t('carpool.cancel.confirmed.yes'));
    await see(t('carpool.ended.passenger_cancelled.title'));
    await shot('booking-cancelled');
    await Promise.all(rides.map(({ withdraw }) => withdraw()));
  },

  async 'a seat in place of a taxi'(openPhone) {
    const { withdraw } = await aRide(commute);
    const passenger = await aPassenger();
    await passenger.savePlace({ kind: 'work', place: whitefield });
    const { t, tap, see, shot } = await openPhone({ signedInAs: passenger });
    await tap(t('places.work'));
    await see(/₹70/);
    await shot('seat-on-a-taxi-quote');
    await withdraw();
  },

  async 'an empty search'(openPhone) {
    const phone = await openPhone({ signedInAs: await aPassenger(), at: hebbal });
    const { t, tap, see, shot } = phone;
    await tap(t('shell.tabs.Carpool'));
    await choosePlace(phone, t('carpool.search.to'), 'Mandya');
    await see(t('carpool.search.empty'));
    await shot('search-empty');

    await tap(t('carpool.alert.add'));
    await see(t('carpool.alert.on'));
    await shot('search-alert-on');

    await phone.goOffline();
    await tap(t('format.tomorrow'));
    await shot('search-offline');
    await phone.goOnline();

    await tap(t('common.back'));
    await shot('search-recent-and-alerts');
  },

  async 'rides opened from links'(openPhone) {
    const { t, tap, see, shot, openLink, signInAs } = await openPhone({
      signedInAs: await aPassenger(),
    });
    const { host, ride, withdraw } = await aRide(commute);
    const openRide = () => openLink(`humraah://ride/${ride.id}`);
    const changeRide = (overrides: RideOverrides) =>
      host.changeRide({
        id: ride.id,
        ...aRideOffer(host, { ...commute, departAt: ride.departAt, ...overrides }),
      });

    await openRide();
    await tap(t('carpool.ride.changeBoarding'));
    await shot('ride-choose-pickup');
    await tap(/^Indiranagar/);
    await shot('ride-from-a-stop');

    await changeRide({ pricePerSeatPaise: 8000 });
    await tap(t('carpool.ride.book', { count: 1, total: '₹70' }));
    await see(t('carpool.ride.priceChanged', { before: '₹70', now: '₹80' }));
    await shot('ride-price-changed');

    await changeRide({ verifiedOnly: true });
    await openRide();
    await see(t('carpool.ride.verify'));
    await shot('ride-needs-id');

    await bookSeats(await aNewPerson({ idVerified: true }), ride, { seats: 3 });
    await openRide();
    await see(t('carpool.ride.obstacle.full'));
    await shot('ride-full');

    await withdraw();
    await openRide();
    await see(t('carpool.ride.gone'));
    await shot('ride-gone');

    await signInAs(host);
    await openRide();
    await see(t('carpool.ride.manage'));
    await shot('ride-own');
  },
};
