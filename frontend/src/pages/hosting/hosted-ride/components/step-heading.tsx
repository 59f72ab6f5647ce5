import type { ReactElement } from 'react';

import { AnnouncedText, Column, Row, Text } from '@/components';
import { BookingCallButton } from '@/features/calls/call-button';
import { namePassengers } from '@/features/hosting/wording';
import { MapsAppButton, TimeAndDistanceLeft, type Guidance } from '@/features/tracking';
import { ChatButton } from '@/features/trips';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { leadsTo, type RideStep } from '../ride-steps';

interface StepHeadingProps {
  step: RideStep;
  isCarThere: boolean;
  guidance: Guidance;
}

export function StepHeading({ step, isCarThere, guidance }: StepHeadingProps): ReactElement {
  const { title, caption } = describeStep(step, isCarThere);
  // The directions move on as soon as the car nears a place, and with no signal they fall behind.
  const isGuided = leadsTo(guidance.directions, step);
  return (
    <Row gap="md">
      <Column grow>
        <AnnouncedText role="heading" variant="hero" numberOfLines={2}>
          {title}
        </AnnouncedText>
        <Text variant="section" color="textSecondary" numberOfLines={2}>
          {caption}
        </Text>
        {isGuided && <TimeAndDistanceLeft guidance={guidance} />}
      </Column>
      {step.kind === 'pickUp' && isCarThere ? (
        <>
          <ChatButton tripRef={step.bookings[0].id} compact />
          <BookingCallButton booking={step.bookings[0]} compact />
        </>
      ) : (
        <MapsAppButton
          guidance={isGuided ? guidance : { ...guidance, directions: null }}
          stop={step.place}
        />
      )}
    </Row>
  );
}

function describeStep(step: RideStep, isCarThere: boolean): { title: string; caption: string } {
  const { label } = step.place;
  const names = namePassengers(...step.bookings);
  if (step.kind === 'pickUp') {
    const due = { time: formatTime(step.bookings[0].boardAt), place: label };
    return {
      title: t(isCarThere ? 'hosting.run.pickUp' : 'hosting.run.goTo', { names }),
      caption: t(isCarThere ? 'hosting.run.bookedFor' : 'hosting.run.due', due),
    };
  }
  if (names) return { title: t('hosting.run.dropOff', { names }), caption: label };
  return {
    title: label,
    caption: t(step.kind === 'end' ? 'hosting.run.lastStop' : 'hosting.run.nextStop'),
  };
}
