export { createSeededRandom } from '@/domain/random';
