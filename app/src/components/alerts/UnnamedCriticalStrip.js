import BannerStrip from "./BannerStrip";

const UnnamedCriticalStrip = (props) => (
  <BannerStrip
    look="critical"
    icon="alert-circle"
    title="Critical result"
    {...props}
  />
);

export default UnnamedCriticalStrip;
