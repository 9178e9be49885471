import { DEMO_CAMERA, DEMO_GROUPS, type DemoGroup } from './demoData';

const VISITS_PER_PLACE = 20;
const NEVER_VISITED_PERIOD = 12;
const MAX_DAYS_SINCE = 41;
const SPIRAL_SPACING_DEGREES = 0.0004;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Multiplies the demo places to `placeCount`, spread evenly on a spiral around the demo camera. */
export function generateDemoGroups(placeCount: number): DemoGroup[] {
  const templates = DEMO_GROUPS.flatMap((group) => group.places.map((place) => ({ group, place })));
  const repeatedTemplates = Array.from(
    { length: Math.ceil(placeCount / templates.length) },
    () => templates,
  ).flat();

  const generated = repeatedTemplates.slice(0, placeCount).map(({ group, place }, index) => {
    const distance = SPIRAL_SPACING_DEGREES * Math.sqrt(index);
    const visitCount = index % NEVER_VISITED_PERIOD === 0 ? 0 : VISITS_PER_PLACE;

    return {
      group,
      place: {
        ...place,
        name: `${place.name} ${index + 1}`,
        lat: DEMO_CAMERA.lat + distance * Math.sin(index * GOLDEN_ANGLE),
        lng: DEMO_CAMERA.lng + distance * Math.cos(index * GOLDEN_ANGLE),
        visitedDaysAgo: Array.from(
          { length: visitCount },
          (_, visitIndex) => (index % MAX_DAYS_SINCE) + visitIndex * group.intervalDays,
        ),
      },
    };
  });

  return DEMO_GROUPS.map((group) => ({
    ...group,
    places: generated.filter((item) => item.group === group).map(({ place }) => place),
  }));
}
