export { announceAlert } from './announceAlert.js';
export { refreshWeather } from './refreshWeather.js';
