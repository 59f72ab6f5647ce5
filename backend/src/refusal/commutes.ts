import type { CommuteRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const commuteRefusals: RefusalTexts<CommuteRefusalCode> = {
  too_many_commutes: {
    status: 409,
    en: 'You can have up to {count} commutes. Stop one to add another.',
    hi: 'आप रोज़ के {count} सफ़र रख सकते हैं। नया जोड़ने के लिए एक बंद करें।',
  },
  commutes_overlap: {
    status: 409,
    en: 'Your commute to {place} is at about the same time. Change that one, or choose another time.',
    hi: '{place} का आपका रोज़ का सफ़र लगभग इसी समय है। उसे बदलें, या दूसरा समय चुनें।',
  },
  commute_stopped: {
    status: 409,
    en: 'This commute has been stopped.',
    hi: 'यह रोज़ का सफ़र बंद हो चुका है।',
  },
  pause_ends_too_early: {
    status: 422,
    en: 'The last day of a pause cannot be in the past, or before its first day.',
    hi: 'छुट्टी का आखिरी दिन बीता हुआ, या पहले दिन से पहले नहीं हो सकता।',
  },
  leg_seat_gone: {
    status: 409,
    en: 'That ride no longer has a seat for this trip. Choose another.',
    hi: 'उस राइड में इस यात्रा के लिए अब सीट नहीं है। दूसरी चुनें।',
  },
  leg_closed: {
    status: 409,
    en: 'This trip of your commute can no longer be changed.',
    hi: 'रोज़ के सफ़र की यह यात्रा अब बदली नहीं जा सकती।',
  },
};
