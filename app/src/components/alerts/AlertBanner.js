const AlertBanner = () => null;

export default AlertBanner;
