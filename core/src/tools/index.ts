export * from './material-choice';
export * from './saved-form';
export * from './tool-model';
