import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates, Unsubscribe } from './common';

export interface MapStop extends Coordinates {
  /** Each `stop` is numbered by its order among the stops. */
  kind: 'pickup' | 'stop' | 'dropOff';
  /** A small marker is a dot, which leaves the pins to the stops that matter most. */
  isSmall?: boolean;
}

/** Marks an area where this many riders found no driver, or have scheduled a pickup. */
export interface MapDemand extends Coordinates {
  kind: 'no_driver' | 'scheduled';
  riders: number;
}

export interface CarPosition extends Coordinates {
  /** This is in degrees clockwise from north. With null, the car keeps its last heading. */
  heading: number | null;
}

/** Positions reach the marker through this, so the screen around the map never redraws for one. */
export interface CarFeed {
  current(): CarPosition | null;
  subscribe(onChange: () => void): Unsubscribe;
  /** Gives the usual gap between positions. The marker takes this long to glide to each one. */
  intervalMs(): number;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapProps {
  stops?: readonly MapStop[];
  route?: readonly Coordinates[];
  /** This second line suits a walk to the car, or a planned route under the driven one. */
  dashedLine?: readonly Coordinates[];
  /** The rings of a search for a driver spread from this point. */
  pulseAt?: Coordinates | null;
  userPosition?: Coordinates | null;
  car?: CarFeed;
  /** These free taxis are drawn small and still. */
  nearbyCars?: readonly CarPosition[];
  demand?: readonly MapDemand[];
  /** Keeps these in view, moving again only when their values or the padding change. */
  fitTo?: readonly Coordinates[];
  /**
   * This point is shown at street level while there is nothing to fit. Keep it in state, because
   * the map moves for each new object. That lets a locate button return to the same place.
   */
  centre?: Coordinates | null;
  /** Shows this much ground around `centre`, from side to side, instead of street level. */
  centreSpanM?: number;
  /** Bars and sheets cover this much of each edge. The camera and the credit keep clear of it. */
  padding?: Partial<EdgePadding>;
  /** This is called when a drag comes to rest, with the middle of the uncovered area. */
  onCentreChange?: (centre: Coordinates) => void;
  /** Pass false to make a still picture for a card, which lets touches through. */
  interactive?: boolean;
  accessibilityLabel?: string;
  /** The map fills its parent unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** A map provider draws these inside the frame that `createMap` puts around it. */
export interface MapSurfaceProps extends Omit<
  MapProps,
  'padding' | 'interactive' | 'accessibilityLabel' | 'style'
> {
  padding: EdgePadding;
  interactive: boolean;
}
