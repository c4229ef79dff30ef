export default {
  notEnoughStock: {
    atShop: '{{shop}} 的 {{product}} 只有 {{available}}',
    onHand: '你手头的 {{product}} 只有 {{available}}',
  },
  noStock: {
    atShop: '{{shop}} 没有 {{product}}',
    onHand: '你手头没有 {{product}}',
  },
  stockWouldBeNegative: {
    atShop: '这样会使 {{shop}} 的 {{product}} 库存差 {{missing}}',
    onHand: '这样会使手头的 {{product}} 库存差 {{missing}}',
  },
  refundExceedsSales: '{{shop}} 的 {{product}} 退货数量将超过售出数量',
  duplicateSku: '{{product}} 已使用货号 {{sku}}',
  recordInUse: '{{name}} 已有记录，只能归档',
  recordNotFound: '此记录已不存在',
  freeLimit: {
    shops: '免费版最多可使用 {{limit}} 家店铺',
    products: '免费版最多可使用 {{limit}} 种商品',
  },
  newerDatabase: '你的数据由更新版本的 Tallyshelf 保存，请更新应用后再打开。',
  databaseDamaged: '保存数据的文件已损坏，应用没有对它做任何改动。',
  storageFull: '手机存储空间已满，数据未作任何更改。请清理空间后重试。',
  cancelled: '已取消，数据未作任何更改。',
  unexpected: '出了点问题，数据未作任何更改。请重试。',
};
