import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_COMMENT_LENGTH, newRatingSchema, type Rating } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { api } from '@/api/api';
import { useRating } from '@/api/trips';
import { useAction } from '@/api/use-action';
import { Button, Card, Column, FormTextField, Notice, Row, Stars, Text } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { firstNameOf } from './names';

const VERDICTS = ['veryBad', 'bad', 'okay', 'good', 'excellent'] as const;

interface RatingCardProps {
  tripRef: string;
  /** Says who will read the comment. */
  commentHint?: string;
}

/** Asks for a rating, or shows the one given. It draws nothing until the trip is completed. */
export function RatingCard({ tripRef, commentHint }: RatingCardProps): ReactElement | null {
  const state = useRating(tripRef).data;
  if (!state?.closesAt) return null;

  const name = firstNameOf(state.ratee?.name);
  if (state.given) return <GivenRating rating={state.given} name={name} />;
  if (state.canRate)
    return <RatingForm key={tripRef} tripRef={tripRef} commentHint={commentHint} name={name} />;
  return (
    <Notice
      tone="neutral"
      message={t('trips.rating.closed', { date: formatDate(state.closesAt) })}
    />
  );
}

function GivenRating({ rating, name }: { rating: Rating; name: string }): ReactElement {
  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <Column grow>
            <Text variant="row">
              {t(name ? 'trips.rating.given' : 'trips.rating.givenPlain', { name })}
            </Text>
          </Column>
          <Stars value={rating.stars} />
        </Row>
        {rating.comment ? <Text color="textSecondary">{rating.comment}</Text> : null}
      </Column>
    </Card>
  );
}

function RatingForm({
  tripRef,
  commentHint,
  name,
}: RatingCardProps & { name: string }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newRatingSchema),
    defaultValues: { tripRef, stars: 0, comment: '' },
  });
  const { value: stars, onChange: setStars } = useController({ control, name: 'stars' }).field;
  const rate = useAction(api.rateTrip, { onSuccess: () => device().haptics.play('success') });
  const submit = handleSubmit((rating) => rate.mutate(rating));
  const verdict = VERDICTS[stars - 1];

  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <Text variant="section" align="center">
            {t(name ? 'trips.rating.ask' : 'trips.rating.askPlain', { name })}
          </Text>
          <Stars value={stars} onChange={setStars} />
          <Text variant="label" color="textMuted" align="center">
            {t(verdict ? `trips.rating.verdict.${verdict}` : 'trips.rating.prompt')}
          </Text>
        </Column>
        {stars > 0 && (
          <>
            <FormTextField
              control={control}
              name="comment"
              label={t('trips.rating.comment')}
              hint={commentHint}
              multiline
              maxLength={MAX_COMMENT_LENGTH}
            />
            <Button
              variant="tonal"
              label={t('trips.rating.submit')}
              loading={rate.isPending}
              onPress={() => void submit()}
            />
          </>
        )}
      </Column>
    </Card>
  );
}
