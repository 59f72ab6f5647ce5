import type { GeneralRefusalCode } from '@humraah/contract';
import type { RefusalTexts } from './refusal-text';

export const generalRefusals: RefusalTexts<GeneralRefusalCode> = {
  invalid_input: {
    status: 400,
    en: 'Something is missing or wrong in “{field}”.',
    hi: '“{field}” में कुछ छूटा है या गलत है।',
  },
  unreadable_request: {
    status: 400,
    en: 'The request could not be read.',
    hi: 'अनुरोध पढ़ा नहीं जा सका।',
  },
  request_too_large: {
    status: 413,
    en: 'That is too large to send.',
    hi: 'यह भेजने के लिए बहुत बड़ा है।',
  },
  signed_out: { status: 401, en: 'Please sign in again.', hi: 'कृपया फिर से साइन इन करें।' },
  staff_only: {
    status: 403,
    en: 'Only Humraah staff can do this.',
    hi: 'यह सिर्फ़ हमराह का स्टाफ़ कर सकता है।',
  },
  not_found: { status: 404, en: 'We could not find that.', hi: 'हमें यह नहीं मिला।' },
  key_reused: {
    status: 422,
    en: 'This Idempotency-Key was already used for a different request.',
    hi: 'यह Idempotency-Key किसी और अनुरोध में इस्तेमाल हो चुकी है।',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Please wait {minutes} min.',
    hi: 'बहुत ज़्यादा कोशिशें हो गईं। कृपया {minutes} मिनट रुकें।',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    hi: 'हमारी ओर से कुछ गड़बड़ हो गई। कृपया फिर कोशिश करें।',
  },
  server_busy: {
    status: 503,
    en: 'We are busy just now. Please try again in a moment.',
    hi: 'हम अभी व्यस्त हैं। कृपया थोड़ी देर में फिर कोशिश करें।',
  },
  unhealthy: {
    status: 503,
    en: 'These parts of the server are failing: {parts}.',
    hi: 'सर्वर के ये हिस्से काम नहीं कर रहे हैं: {parts}।',
  },
  outside_service_area: {
    status: 422,
    en: '{stop} is outside the area that Humraah serves.',
    hi: '{stop} हमराह के सेवा क्षेत्र से बाहर है।',
  },
  no_route: {
    status: 422,
    en: 'We could not find a road between these places.',
    hi: 'इन जगहों के बीच हमें कोई रास्ता नहीं मिला।',
  },
  too_many_routes: {
    status: 429,
    en: 'Too many routes were asked for at once. Please try again in a moment.',
    hi: 'एक साथ बहुत सारे रास्ते पूछे गए हैं। कृपया थोड़ी देर में फिर कोशिश करें।',
  },
  stops_too_close: {
    status: 422,
    en: '{stop} is the same place as the stop before it.',
    hi: '{stop} और उससे पहले का स्टॉप एक ही जगह हैं।',
  },
};
