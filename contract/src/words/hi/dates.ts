import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: 'आज',
  tomorrow: 'कल',
  yesterday: 'बीता कल',
  weekdays: 'रवि सोम मंगल बुध गुरु शुक्र शनि',
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर',
  time: {
    smallHours: 'रात %{clock}',
    morning: 'सुबह %{clock}',
    afternoon: 'दोपहर %{clock}',
    evening: 'शाम %{clock}',
    night: 'रात %{clock}',
  },
};
