import { placeQuerySchema } from '@tablemoot/schemas/places';
import { searchPlaces } from '../services/places/searchPlaces.js';

export function addPlaceRoutes(router, context) {
  router.get('/places', async (request, response) => {
    response.json(await searchPlaces(context, placeQuerySchema.parse(request.query)));
  });
}
