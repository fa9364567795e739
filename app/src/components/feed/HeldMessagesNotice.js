const HeldMessagesNotice = () => null;

export default HeldMessagesNotice;
