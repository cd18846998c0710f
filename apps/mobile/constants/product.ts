export const PRODUCT_NAME = 'Horse Marketplace';
export const LINK_SCHEME = 'horsemarketplace';
