import type { format as english } from '../en/format';

export const format: typeof english = {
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
  metres: '%{value} मी',
  kilometres: '%{value} किमी',
  minutes: '%{value} मिनट',
  hours: '%{value} घं',
  justNow: 'अभी-अभी',
  ago: '%{duration} पहले',
};
