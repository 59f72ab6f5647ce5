import { zodResolver } from '@hookform/resolvers/zod';
import {
  istDate,
  type CarpoolRide,
  type RefusalCode,
  type RideOffer,
  type RidePlan,
} from '@humraah/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { isRefusal } from '@/api/api-error';
import { useIsOnline } from '@/api/connection';
import { describeFailure, showFailure } from '@/api/describe-failure';
import { readRidePlan, setHostedRide, useFollowingRides, useRidePlan } from '@/api/hosting';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { device } from '@/device/current';
import type { SeriesScope } from '@/features/hosting/series-scope';
import { storedRideDraft } from '@/store/ride-draft-store';
import type { RideDraft } from '@/store/stored-shapes';
import { listDepartures } from './ride-draft';
import { rideDraftSchema } from './ride-draft-schema';
import { publishRide, saveEdit } from './save-ride';
import { useRecommendedStops } from './use-recommended-stops';

const FIXED_BY_BOOKINGS = ['stops', 'addsStops', 'departAt', 'price'] as const;

/** Each of these refusals is shown under its field instead of in a toast. */
const REFUSED_FIELDS: Partial<Record<RefusalCode, keyof RideDraft>> = {
  departure_past: 'departAt',
  departure_too_far: 'departAt',
  ride_overlaps: 'departAt',
  return_overlaps: 'returnAt',
  return_too_early: 'returnAt',
  too_many_seats: 'seatsTotal',
  seats_already_taken: 'seatsTotal',
  price_out_of_range: 'price',
  return_price_out_of_range: 'price',
};

export type RideControl = Control<RideDraft, unknown, RideOffer>;

/** Every section of the form receives these props. */
export interface SectionProps {
  control: RideControl;
  plan: UseQueryResult<RidePlan>;
  /** Someone has booked, so route, time and price stay as they are. */
  isFixed: boolean;
}

/** The host is asked whether an edit is for one ride of a series, or for the following ones too. */
export interface ScopeQuestion {
  followingCount: number;
  onAnswer: (scope: SeriesScope) => void;
  onClose: () => void;
}

interface RideFormState extends SectionProps {
  rideCount: number;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  canSubmit: boolean;
  scopeQuestion: ScopeQuestion | null;
  submit: () => void;
  forgetDraft: () => void;
}

interface RideFormOptions {
  edited?: CarpoolRide;
  /** The draft was kept from before, so it is unsaved even if nothing in it is changed. */
  isResumed: boolean;
}

export function useRideForm(
  draft: RideDraft,
  { edited, isResumed }: RideFormOptions,
): RideFormState {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isEdit = edited !== undefined;
  const isFixed = edited?.hosting?.canEditRoute === false;
  const { control, handleSubmit, setError, resetField, trigger, subscribe, formState } = useForm<
    RideDraft,
    unknown,
    RideOffer
  >({
    defaultValues: draft,
    mode: 'onTouched',
    resolver: (values, context, options) => {
      const range = isFixed ? undefined : readRidePlan(values)?.price;
      return zodResolver(rideDraftSchema(range))(values, context, options);
    },
  });
  const [stops, addsStops, departAt, repeat, returnAt] = useWatch({
    control,
    name: ['stops', 'addsStops', 'departAt', 'repeat', 'returnAt'],
  });
  const plan = useRidePlan({ stops, departAt });
  const recommended = useRecommendedStops({ addsStops, stops, departAt, returnAt });
  const following = useFollowingRides(edited);
  const followingCount = following.data?.ridesToEdit ?? 0;
  const [offerToScope, setOfferToScope] = useState<RideOffer | null>(null);
  const rideCount = listDepartures(departAt, repeat).length * (returnAt ? 2 : 1);

  // The allowed prices depend on the route, so both fields are validated again when the range
  // changes.
  const range = plan.data?.price;
  useEffect(() => {
    if (range) void trigger(['stops', 'price']);
  }, [range, trigger]);

  // A booking can arrive while the host is editing.
  useEffect(() => {
    if (isFixed) FIXED_BY_BOOKINGS.forEach((field) => resetField(field));
  }, [isFixed, resetField]);

  // A new ride is stored as it is filled in, so that it survives the app being killed.
  const [isStored, setIsStored] = useState(!isEdit);
  useEffect(() => {
    if (!isStored) return;
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        void storedRideDraft.set(isDirty || isResumed ? values : null),
    });
  }, [isStored, isResumed, subscribe]);

  function forgetDraft(): void {
    if (isStored) void storedRideDraft.reset();
    setIsStored(false);
  }

  function showError(error: Error): void {
    const field = isRefusal(error) ? REFUSED_FIELDS[error.code] : undefined;
    if (field) setError(field, { message: describeFailure(error) }, { shouldFocus: true });
    else showFailure(error);
  }
  const save = useAction(
    ({ offer, scope = 'one' }: { offer: RideOffer; scope?: SeriesScope }) =>
      edited ? saveEdit(edited.id, offer, scope) : publishRide(offer, rideCount),
    {
      onError: showError,
      onSuccess: ({ ride, message }) => {
        setHostedRide(ride);
        forgetDraft();
        device().haptics.play('success');
        showToast(message, { kind: 'success' });
      },
    },
  );

  function saveOrAsk(offer: RideOffer): void {
    const keepsItsDay =
      edited && istDate(new Date(edited.departAt)) === istDate(new Date(departAt));
    if (keepsItsDay && followingCount > 0) setOfferToScope(offer);
    else save.mutate({ offer });
  }

  // Navigating from an effect lets the unsaved-changes guard switch off first.
  const rideId = save.data?.ride.id;
  useEffect(() => {
    if (!rideId) return;
    if (isEdit) navigation.goBack();
    else if (rideCount > 1)
      navigation.dispatch(StackActions.popTo('OfferedRides', { when: 'upcoming' }));
    else navigation.dispatch(StackActions.replace('HostedRide', { rideId }));
  }, [rideId, isEdit, rideCount, navigation]);

  return {
    control,
    plan,
    isFixed,
    rideCount,
    hasUnsavedChanges: (formState.isDirty || isResumed) && !rideId,
    isSaving: save.isPending || save.isSuccess,
    canSubmit:
      isOnline &&
      !plan.isFetching &&
      !plan.isError &&
      !recommended.isLoading &&
      !following.isLoading,
    scopeQuestion: offerToScope && {
      followingCount,
      onAnswer: (scope) => {
        setOfferToScope(null);
        save.mutate({ offer: offerToScope, scope });
      },
      onClose: () => setOfferToScope(null),
    },
    submit: handleSubmit((offer) => saveOrAsk(recommended.addTo(offer))),
    forgetDraft,
  };
}
