import { isStandardPlate } from '@dawnstall/domain/appointments';

export function formatPlate(plate) {
  return isStandardPlate(plate)
    ? `${plate.slice(0, 2)}·${plate.slice(2)}`
    : plate;
}
