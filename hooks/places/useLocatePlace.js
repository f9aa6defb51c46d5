import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { getNearestPlace } from '../../services/api/places';

/** Resolves to the nearest town with the device's own coordinates, or to null without a position. */
export default function useLocatePlace() {
  const { location } = useDevice();
  return useMutation({
    meta: { skipsInvalidation: true },
    async mutationFn() {
      const { isGranted } = await location.requestPermission();
      const position = isGranted ? await location.getPosition() : null;
      return position && { ...(await getNearestPlace(position)), ...position };
    },
  });
}
