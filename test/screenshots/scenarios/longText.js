import { defineScenarios, loadStressData } from '../support';

const getPlayer = (data) => data.player;
const getOrganizer = (data) => data.organizer;
const getEventPath = (data) => `/e/${data.event.id}`;
const states = ['content'];

defineScenarios('longText', {
  seed: loadStressData,
  scenarios: [
    { name: 'home', user: getPlayer, path: '/', states },
    { name: 'detail', user: getPlayer, path: getEventPath, states },
    { name: 'detail-organizer', user: getOrganizer, path: getEventPath, states },
    { name: 'profile', user: getPlayer, path: '/profile', states },
  ],
});
