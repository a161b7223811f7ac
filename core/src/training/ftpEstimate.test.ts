import { expect, test } from 'vitest';

import { findHigherFtp } from './ftpEstimate.ts';

function findFtpW(wattsByDurationS, currentFtpW) {
  const bests = Object.entries(wattsByDurationS).map(([durationS, watts]) => ({
    durationS: Number(durationS),
    watts,
  }));
  return findHigherFtp(bests, currentFtpW)?.ftpW;
}

test.each([
  ['95% of the 20-minute best', { 1200: 300, 3600: 260 }, 250, 285],
  ['the 60-minute best when it is higher', { 1200: 280, 3600: 275 }, 250, 275],
  ['a gain of 2%', { 3600: 255 }, 250, 255],
  ['an estimate to a rider without an FTP', { 1200: 200 }, null, 190],
])('offers %s', (_description, bests, currentFtpW, expected) => {
  expect(findFtpW(bests, currentFtpW)).toBe(expected);
});

test.each([
  ['a gain below 2%', { 3600: 254 }],
  ['bests below the current FTP', { 1200: 200 }],
  ['efforts shorter than 20 minutes', { 600: 400 }],
  ['an estimate that the profile would reject', { 1200: 700 }],
])('offers nothing for %s', (_description, bests) => {
  expect(findFtpW(bests, 250)).toBeUndefined();
});
