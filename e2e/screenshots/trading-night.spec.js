import { defineTour } from '../support/screenshots.js';
import { runTradingNight } from '../support/trading-night/index.js';

defineTour('night', runTradingNight);
