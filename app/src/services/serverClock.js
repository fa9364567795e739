let offset = 0;

/** Sets the clock by a reply's time stamp, so that a phone that is hours off still agrees. */
export const followServerTime = (stamp) => {
  if (stamp) offset = Date.parse(stamp) - Date.now();
};

export const serverNow = () => Date.now() + offset;
