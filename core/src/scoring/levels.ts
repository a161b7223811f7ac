const LEVEL_POINTS_FACTOR = 50;

export function getLevel(points: number): number {
  return Math.floor(Math.sqrt(points / LEVEL_POINTS_FACTOR)) + 1;
}

/** The total at which `level` starts. */
function getLevelPoints(level: number): number {
  return LEVEL_POINTS_FACTOR * (level - 1) ** 2;
}

/** The distance to the next level. `fraction` is 0 at the start of a level and stays below 1. */
export function getLevelProgress(points: number): { fraction: number; remainingPoints: number } {
  const level = getLevel(points);
  const startPoints = getLevelPoints(level);
  const endPoints = getLevelPoints(level + 1);
  return {
    fraction: (points - startPoints) / (endPoints - startPoints),
    remainingPoints: endPoints - points,
  };
}
