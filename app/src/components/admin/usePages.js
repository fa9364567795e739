import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

/** As `useRead`, for a list that comes a page at a time. Its data is every item so far. */
const usePages = (query) =>
  useInfiniteQuery({
    ...query,
    select: joinPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

export default usePages;
