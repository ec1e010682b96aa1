import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  getContractOptions,
  getContractSummaryOptions,
  listContractsInfiniteOptions,
  listContractsInfiniteQueryKey,
} from "../../api/generated/@tanstack/react-query.gen";
import type {
  ContractResponse,
  ContractStatus,
  ContractSummaryResponse,
  ListContractsResponse,
} from "../../api/generated/types.gen";
import { invalidateTags } from "../../api/queryClient";
import { useMembership } from "../../services/session/AccountProvider";

export const CONTRACT_TAGS = ["contracts"];

type ContractPages = InfiniteData<ListContractsResponse>;
export type ContractsQuery = UseInfiniteQueryResult<ContractResponse[], unknown>;

function listItems(data: ContractPages | undefined): ContractResponse[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Last changed first. A worker gets only their own contracts, and no drafts. */
export function useContractsQuery(filter: {
  membershipId?: string;
  status?: ContractStatus[];
}): ContractsQuery {
  const { workplaceId } = useMembership();
  return useInfiniteQuery({
    ...listContractsInfiniteOptions({ query: { workplaceId, ...filter } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
  });
}

/** Starts from the contract's newest copy in a cached list, so that it opens at once and offline. */
export function useContractQuery(contractId: string): UseQueryResult<ContractResponse, unknown> {
  const queryCache = useQueryClient().getQueryCache();
  return useQuery({
    ...getContractOptions({ path: { contractId } }),
    initialData: () =>
      queryCache
        .findAll({ queryKey: listContractsInfiniteQueryKey() })
        .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
        .flatMap(({ state }) => listItems(state.data as ContractPages | undefined))
        .find(({ id }) => id === contractId),
    initialDataUpdatedAt: 0,
  });
}

export function useContractSummary(): ContractSummaryResponse | undefined {
  const { workplaceId } = useMembership();
  return useQuery(getContractSummaryOptions({ query: { workplaceId } })).data;
}

/** Shows a contract that the server has just returned, and refetches the lists. */
export function storeContract(queryClient: QueryClient, contract: ContractResponse): void {
  const { queryKey } = getContractOptions({ path: { contractId: contract.id } });
  queryClient.setQueryData(queryKey, contract);
  void invalidateTags(queryClient, CONTRACT_TAGS);
}
