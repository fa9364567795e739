import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  MINUTE,
  ageText,
  dateText,
  durationText,
  instantsAt,
  timeText,
  wallClock,
} from "./time.js";

const iso = (instants) => instants.map((instant) => instant.toISOString());

test("a skipped hour has no instant, and a repeated hour has two", () => {
  assert.deepEqual(instantsAt("2027-03-14T02:30", "America/New_York"), []);
  assert.deepEqual(iso(instantsAt("2027-11-07T01:30", "America/New_York")), [
    "2027-11-07T05:30:00.000Z",
    "2027-11-07T06:30:00.000Z",
  ]);
  assert.deepEqual(instantsAt("2027-02-30T08:00", "UTC"), []);
});

test("an instant is among those of its own wall time", () => {
  const zones = [
    "Europe/London",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "America/Los_Angeles",
  ];
  fc.assert(
    fc.property(
      fc.integer({ min: 26e6, max: 35e6 }),
      fc.constantFrom(...zones),
      (minutes, zone) => {
        const instant = minutes * MINUTE;
        assert.ok(
          instantsAt(wallClock(instant, zone), zone)
            .map(Number)
            .includes(instant),
        );
      },
    ),
    { seed: 3 },
  );
});

test("a time carries its day when that is not the ward's today", () => {
  const now = "2027-01-06T05:10:00Z";
  const shown = (instant) => timeText(instant, now, "America/New_York");
  assert.equal(shown("2027-01-06T05:00:00Z"), "00:00");
  assert.equal(shown("2027-01-06T04:59:00Z"), "yesterday 23:59");
  assert.equal(shown("2027-01-07T13:00:00Z"), "tomorrow 08:00");
  assert.equal(shown("2027-01-02T13:00:00Z"), "2 Jan 08:00");
  assert.equal(shown("2026-12-30T13:00:00Z"), "30 Dec 2026 08:00");
});

test("ages, dates and durations", () => {
  assert.equal(dateText("1954-03-01"), "1 Mar 1954");
  assert.deepEqual(
    ["1954-01-07", "1954-01-06", "2025-06-01", "2027-01-03"].map((dob) =>
      ageText(dob, "2027-01-06"),
    ),
    ["72", "73", "19 mo", "3 d"],
  );
  assert.deepEqual(
    [0, 59, 60, 92, 4400].map((minutes) => durationText(minutes * MINUTE)),
    ["0 min", "59 min", "1 h", "1 h 32 min", "3 days"],
  );
});
