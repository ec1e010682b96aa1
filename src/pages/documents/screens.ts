import { DocumentScreen } from "./detail/DocumentScreen";
import { MemberDocumentsScreen } from "./MemberDocumentsScreen";
import { DocumentOverviewScreen } from "./overview/DocumentOverviewScreen";
import { TypeMembersScreen } from "./overview/TypeMembersScreen";
import { DocumentRuleScreen } from "./rules/DocumentRuleScreen";
import { DocumentRulesScreen } from "./rules/DocumentRulesScreen";
import { AddDocumentScreen } from "./upload/AddDocumentScreen";

export const documentsScreens = {
  Document: DocumentScreen,
  AddDocument: AddDocumentScreen,
  MemberDocuments: MemberDocumentsScreen,
  DocumentOverview: DocumentOverviewScreen,
  DocumentTypeMembers: TypeMembersScreen,
  DocumentRules: DocumentRulesScreen,
  DocumentRule: DocumentRuleScreen,
};
