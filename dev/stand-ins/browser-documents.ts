export { documents as browserDocuments } from '@/services/platform/documents';
