import { PlanScreen } from './PlanScreen';

export const planScreens = { Plan: PlanScreen };
