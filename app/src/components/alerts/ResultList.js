const ResultList = () => null;

export default ResultList;
