import Button from "../common/Button";

const MoreButton = ({ query }) =>
  query.hasNextPage ? (
    <Button
      title={
        query.isFetchNextPageError ? "Could not load more. Retry" : "Show more"
      }
      variant="plain"
      onPress={() => query.fetchNextPage()}
    />
  ) : null;

export default MoreButton;
