import type { TrackingRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const trackingRefusals: RefusalTexts<TrackingRefusalCode> = {
  not_under_way: {
    status: 409,
    en: 'This trip is not in progress.',
    hi: 'यह यात्रा अभी चल नहीं रही है।',
  },
  pin_comes_first: {
    status: 409,
    en: 'Enter the rider’s PIN to start the trip first.',
    hi: 'पहले सवारी का पिन डालकर यात्रा शुरू करें।',
  },
  no_directions: {
    status: 422,
    en: 'We have no directions from here. Try your maps app.',
    hi: 'यहाँ से रास्ता नहीं मिल रहा। अपना मैप ऐप आज़माएँ।',
  },
};
