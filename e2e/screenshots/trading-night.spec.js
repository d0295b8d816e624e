import { defineTour } from '../support/screenshots.js';
import { runTradingNight } from '../support/trading-night.js';

defineTour('night', runTradingNight);
