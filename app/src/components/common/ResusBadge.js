import Badge from "./Badge";

const ResusBadge = ({ status }) => {
  if (status === "Full") return <Badge text="Full" />;
  return status ? (
    <Badge text={status} tone="warning" icon="hand-left" />
  ) : (
    <Badge
      text="Resuscitation: Not recorded"
      tone="warning"
      icon="help-circle"
    />
  );
};

export default ResusBadge;
