// Passes a refusal with status 402 from any action to the navigator, which opens the Plan screen.
const listeners = new Set();

export function reportPlanRefusal({ code, details }) {
  listeners.forEach(listener => listener({ code, details }));
}

export function subscribeToPlanRefusals(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
