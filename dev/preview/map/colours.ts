export const dayColours = {
  ground: '#E6EFE4',
  builtUp: '#EAECEF',
  green: '#CFE8CF',
  water: '#B5DAF0',
  city: '#374151',
  locality: '#66707F',
  landmark: '#5B7BA6',
};

export type MapColours = typeof dayColours;

export const nightColours: MapColours = {
  ground: '#14201F',
  builtUp: '#1A222E',
  green: '#18302A',
  water: '#132F48',
  city: '#D1D5DB',
  locality: '#94A0B2',
  landmark: '#7F9CC4',
};
