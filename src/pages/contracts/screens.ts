import { ContractsScreen } from "./ContractsScreen";
import { EditContractScreen } from "./editor/EditContractScreen";
import { NewContractScreen } from "./editor/NewContractScreen";
import { MemberContractsScreen } from "./MemberContractsScreen";
import { ProposalScreen } from "./ProposalScreen";
import { ContractScreen } from "./view/ContractScreen";

export const contractsScreens = {
  Contracts: ContractsScreen,
  MemberContracts: MemberContractsScreen,
  // On iOS 26 a swipe anywhere goes back by default, which would cut a signature's stroke.
  Contract: { screen: ContractScreen, options: { fullScreenGestureEnabled: false } },
  ContractProposal: ProposalScreen,
  NewContract: NewContractScreen,
  EditContract: EditContractScreen,
};
