export { ChatButton } from './chat-button';
export { NotificationBell } from './notification-bell';
export { PersonRow } from './person-row';
export { RatingCard } from './rating-card';
export { ReportsSection } from './reports-section';
export { SafetyButton } from './safety-button';
export { ShareButton } from './share-button';
export { TripStatusTag } from './trip-status-tag';
