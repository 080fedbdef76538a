<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and newer. Only the guest's Library, which has no other copy: naming it leaves all else out. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite/library-guest.db"/>
    <include domain="file" path="SQLite/library-guest.db-journal"/>
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite/library-guest.db"/>
    <include domain="file" path="SQLite/library-guest.db-journal"/>
  </device-transfer>
</data-extraction-rules>
