export { ContractEditorScreen as default } from '@/features/contracts/contract-editor-screen';
