export { setUpStage as default } from './stage';
