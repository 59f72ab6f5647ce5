export { setUpStage as default } from './preview';
