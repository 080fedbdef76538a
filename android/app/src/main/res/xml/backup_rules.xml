<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Only the guest's Library, which has no other copy: naming it leaves all else out. -->
<full-backup-content>
  <include domain="file" path="SQLite/library-guest.db"/>
  <include domain="file" path="SQLite/library-guest.db-journal"/>
</full-backup-content>
