const MAX_SHARED_STEP_COUNT = 2;

/**
 * Returns the placings on each of the podium's three steps, from first to third. Two runners-up
 * take a step each, because there is no third place after them.
 */
export const listPodiumSteps = (placings) => {
  const [firsts, seconds, thirds] = [1, 2, 3].map((rank) =>
    placings.filter(({ placing }) => placing === rank).slice(0, MAX_SHARED_STEP_COUNT),
  );
  return thirds.length > 0
    ? [firsts, seconds, thirds]
    : [firsts, seconds.slice(0, 1), seconds.slice(1)];
};

/** Returns the competitor placed first, unless several groups each have one. */
export const findChampion = (placings) => {
  const winners = placings.filter(({ placing }) => placing === 1);
  return winners.length === 1 ? winners[0].competitor : undefined;
};
