import type { Layout } from './road-source';

export const BENGALURU_LAYOUTS: Record<string, Layout> = {
  Banashankari: ['12.9265,77.5640', 5, 4, -8],
  Basavanagudi: ['12.9425,77.5735', 5, 5, 0],
  Basaveshwaranagar: ['12.9890,77.5395', 5, 4, 14],
  'BTM Layout': ['12.9135,77.6095', 6, 5, 2],
  'Electronic City': ['12.8455,77.6620', 5, 5, -12],
  'Frazer Town': ['12.9985,77.6150', 4, 4, 24],
  'HSR Layout': ['12.9115,77.6445', 8, 5, 1],
  Indiranagar: ['12.9735,77.6420', 6, 7, -2],
  Jayanagar: ['12.9275,77.5875', 8, 7, 0],
  'JP Nagar': ['12.9070,77.5868', 8, 6, 1],
  'Kalyan Nagar': ['13.0200,77.6420', 5, 5, 12],
  Koramangala: ['12.9340,77.6245', 7, 6, 35],
  Malleswaram: ['13.0025,77.5685', 4, 7, 0],
  Rajajinagar: ['12.9925,77.5540', 4, 7, -4],
  'RT Nagar': ['13.0215,77.5950', 4, 5, 10],
  'Sahakara Nagar': ['13.0630,77.5860', 4, 4, 4],
  Vijayanagar: ['12.9690,77.5360', 5, 6, 28],
  Whitefield: ['12.9720,77.7470', 5, 5, 10],
  'Yelahanka New Town': ['13.1000,77.5800', 5, 4, -14],
};
