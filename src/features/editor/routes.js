import EventEditorScreen from './screens/EventEditorScreen';

export default [{ name: 'EventEditor', component: EventEditorScreen, path: 'editor' }];
