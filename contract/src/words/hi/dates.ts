import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: 'आज',
  tomorrow: 'कल',
  yesterday: 'बीता कल',
  weekdays: 'रवि सोम मंगल बुध गुरु शुक्र शनि',
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर',
  time: {
    smallHours: 'रात\u00a0%{clock}',
    morning: 'सुबह\u00a0%{clock}',
    afternoon: 'दोपहर\u00a0%{clock}',
    evening: 'शाम\u00a0%{clock}',
    night: 'रात\u00a0%{clock}',
  },
};
