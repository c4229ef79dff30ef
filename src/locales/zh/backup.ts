export default {
  errors: {
    notABackup: '此文件不是 Tallyshelf 备份。请选择通过“立即备份”生成的 ZIP 文件。现有数据未作任何更改。',
    unreadableArchive: '此文件不完整或已损坏，请重新下载或复制。现有数据未作任何更改。',
    missingFile: '此备份不完整：缺少 {{file}}。现有数据未作任何更改。',
    damagedFile: '此备份已损坏：{{file}} 在备份后被改动过。现有数据未作任何更改。',
    newerVersion: '此备份由更新版本的 Tallyshelf 生成，请先更新应用再恢复。现有数据未作任何更改。',
    tooLarge: '此文件超过了备份的大小上限 {{megabytes}} MB。现有数据未作任何更改。',
    invalidRow: '此备份已损坏：{{file}} 的第 {{row}} 行无效。现有数据未作任何更改。',
    invalidRecords: '此备份已损坏：{{file}} 中有无效的记录。现有数据未作任何更改。',
    invalidStock: '此备份已损坏：{{product}} 的库存对不上。现有数据未作任何更改。',
    emptyBackup: '此备份是空的，恢复它只会清空你的记录。现有数据未作任何更改。',
  },
};
