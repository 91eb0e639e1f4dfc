export { BreakdownScreen as default } from '@/components/stats/breakdown-screen';
